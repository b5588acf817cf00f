chapter:
  en: Land (Miscellaneous Provisions) Ordinance; government land; excavation permit XP; road opening; Lands Department; Highways Department
  zh: 土地(雜項條文)條例; 政府土地; 官地; 掘路; 地政總署; 路政署
provisions:
  s2:
    en: meaning of unleased land; meaning of emergency incident; meaning of permittee; meaning of contractor; meaning of structure
    zh: 未批租土地定義; 緊急事故定義; 持准許證人定義; 承判商定義; 構築物定義
  s2A:
    en: government departments need excavation permits; public officer breach
    zh: 政府部門掘路受約束; 公職人員違規
  s4:
    en: no occupying government land without licence; storing materials on government land; use vacant public land as works area; container on roadside land
    zh: 不得擅自佔用政府土地; 官地擺放物料; 借官地做工場; 佔用公地要批准; 擺貨櫃
  s5:
    en: licence to occupy government land; renewal and termination; permission to use public land; licence fee; how long valid
    zh: 政府土地牌照; 申請佔用許可; 續期終止; 點申請用官地; 臨時用地許可; 牌照費及有效期
  s6:
    en: illegal occupation of government land; Lands notice to clear; squatter structure demolished; property confiscated; fine and jail; encroachment; fencing off public land; removed without notice
    zh: 非法佔用政府土地; 霸佔官地; 地政總署告示; 清拆寮屋; 沒收財物; 罰款監禁; 侵佔公地; 圍咗政府地; 限期清走; 搭建中即時拆除
  s6A:
    en: presumed building on government land for profit
    zh: 推定在官地搭建圖利
  s7:
    en: taking soil or rock from government land; removal permit; digging out sand from hillside; $250,000 fine
    zh: 在官地挖泥取石; 移走泥土草皮; 移走准許證; 擅自取土; 罰二十五萬監六個月
  s8:
    en: meaning of street; meaning of carriageway for excavation
    zh: 掘路街道定義; 車路定義
  s9:
    en: which excavation rules apply to streets or other land
    zh: 街道與非街道挖掘適用條文
  s10:
    en: digging road without permit; XP required; breach of permit conditions; trench or trial pit on public road; penalty; road opening permit; dig up footpath; expired permit; level 5 and 6 months
    zh: 無證掘路; 要唔要掘路紙; 違反挖掘准許證條件; 公共道路開坑; 罰則; 道路開挖; 掘行人路要申請; 過期繼續掘; 佔道挖掘許可; 坐監六個月
  s10A:
    en: apply for excavation permit; XP extension; validity and fee; site not available; road opening application; need more days; Highways permit
    zh: 申請挖掘准許證; 掘路紙; 延期; 有效期及費用; 未能進場免費延長; 點攞掘路許可; 做唔切延長; 破路審批
  s10B:
    en: minor excavation exemption; government land other than street; small dig without permit; apply in writing for waiver
    zh: 小型挖掘豁免; 非街道政府土地; 掘少少使唔使申請; 書面申請免證; 不影響交通及地下設施
  s10C:
    en: emergency excavation permit EXP; burst main; 7 days; valid 6 months; urgent utility repair; gas leak or cable fault; report incident
    zh: 緊急挖掘准許證; 爆水管緊急掘路; 七日; 六個月有效; 搶修管線開挖; 漏煤氣即刻掘; 報告事故起計
  s10D:
    en: emergency dig over 7 days; convert to normal XP; urgent repair not finished in a week; apply before time runs out
    zh: 緊急掘路超過七日; 轉申請普通准許證; 搶修一星期做唔完; 期滿前申請
  s10E:
    en: excavation permit refused; newly built road; late application; why Highways said no; not fit and proper; insufficient funds
    zh: 拒發掘路許可; 新建街道; 逾期申請; 點解唔批掘路紙; 非適當人選; 財力不足
  s10F:
    en: late XP extension; deemed extended; missed extension deadline; permit about to expire
    zh: 遲申請掘路延期; 當作延長; 掘路紙就到期先申請; 到期前遞交並繳費
  s10G:
    en: what is nominated permittee; contractor under XP
    zh: 指定持准許證人; 承判商身分
  s10H:
    en: utility nominates contractor; withdraw nomination
    zh: 持證人提名承判商; 撤回提名
  s10I:
    en: contractor consents to be nominated permittee; withdraw consent
    zh: 承判商同意提名; 撤回同意
  s10J:
    en: Highways approves nominated permittee; approval withdrawn
    zh: 當局批准指定持准許證人; 撤回批准
  s10K:
    en: XP terminated for breach; no refund
    zh: 違規終止挖掘准許證; 不退款
  s10L:
    en: refund of XP daily fee; economic cost; delay by bad weather; early completion; money back for rain or typhoon; not our fault; claim within one month
    zh: 退還掘路每日費用; 經濟成本; 惡劣天氣延誤; 提早完工; 打風落雨可否退錢; 非承判商過失; 一個月內申請
  s10M:
    en: dispute XP duration or fee assessment; review by Chief Engineer
    zh: 覆核掘路期限評估; 向總工程師申請; 覆核委員會
  s10O:
    en: excavation Review Board; object to member
    zh: 掘路覆核委員會組成; 反對成員
  s10P:
    en: excavation Review Board hearing; voting
    zh: 掘路覆核聆訊; 表決
  s10Q:
    en: reinstate road after excavation; backfill and resurface; 12 month defects; cost recovery; pavement sinks after trench work; who pays to repave; restore before expiry
    zh: 掘路後修復路面; 回填還原; 12個月內欠妥; 追討費用; 路面下陷邊個執; 許可證到期前鋪返好; 恢復路面
  s10R:
    en: reinstate land dug under lease or allocation
    zh: 按地契或撥地條件挖掘後還原
  s10S:
    en: Highways provides missing barriers; charges permittee
    zh: 當局代設掘路安全設施; 追收費用
  s10T:
    en: road works safety precautions; trench support; protect public and adjacent utilities; $200,000 fine; due diligence defence; trench collapse; pedestrian falls in hole; permittee and contractor both liable
    zh: 掘路安全措施; 坑道支撐; 保護行人及鄰近設施; 罰款二十萬; 盡職免責; 溝槽支護; 冧泥; 途人跌落坑; 持證人及承判商同負責
  s10U:
    en: strategic street; sensitive street; traffic delay cost category
    zh: 策略性街道; 敏感街道; 交通延誤成本分類
  s10V:
    en: serving excavation notices
    zh: 掘路通知送達方式
  s11:
    en: lessee must report unlawful structure; 48 hours
    zh: 承租人須通報違例構築物; 48小時
  s12:
    en: structure in breach of lease; unauthorized structure on farmland; Lands Department demolition notice; shed on agricultural lot; farm building used as warehouse
    zh: 違反地契構築物; 農地違契搭建; 地政總署清拆通知; 農地起屋做倉; 農用構築物改用途; 限期拆除否則政府代拆
  s13:
    en: Lands officers enter private land; lease inspection; clearance survey
    zh: 地政人員入私人土地視察; 清拆前登記
  s14:
    en: private street handed back to government; declared public street
    zh: 私家街交還政府; 宣布為公共街道
  s15:
    en: no compensation for vested private street
    zh: 私家街歸政府不獲補償
  s16:
    en: obstructing Lands officers; penalty
    zh: 阻礙地政人員; 罰則
  s16A:
    en: false statement to Lands or Highways
    zh: 向地政或路政當局作虛假陳述
  s16B:
    en: certificate proving government land
    zh: 證明屬政府土地的證明書
  s17:
    en: force in land clearance
    zh: 清場使用武力
  s18:
    en: no claim against government for clearance loss
    zh: 清拆損失不得向政府索償
  s18B:
    en: appeal XP fee decision; Administrative Appeals Board; 28 days
    zh: 掘路收費上訴; 行政上訴委員會; 28日
  s18C:
    en: lead time for XP application; road opening restriction on new roads
    zh: 掘路申請時限; 新路禁掘期
  sch0:
    en: which department issues permit; Highways or Lands
    zh: 邊個部門負責; 路政署定地政總署; 指定當局
