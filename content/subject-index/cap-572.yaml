chapter:
  en: Fire Safety (Buildings) Ordinance; old building fire safety upgrade; pre-1987 composite and domestic buildings
  zh: 消防安全(建築物)條例; 舊樓消防改善; 商住樓消防; 消防令
provisions:
  s2:
    en: purpose of old building fire safety law
    zh: 舊樓消防條例目的
  s3:
    en: meaning of composite building; meaning of domestic building; 1 March 1987 cut-off; enforcement authority FSD or BD
    zh: 綜合用途建築物定義; 住用建築物定義; 1987年3月1日; 執行當局
  s4:
    en: which buildings must upgrade fire safety; village houses excluded; pre-1987 blocks; old tenement covered
    zh: 邊啲樓宇要提升消防; 村屋不適用; 1987年前舊樓; 唐樓商住樓; 新界小型屋宇
  s5:
    en: fire safety direction; owner or occupier must upgrade; time to comply; alternative measures; fine for ignoring direction; letter from Fire Services to upgrade; cannot fit water tank; old building retrofit notice
    zh: 消防安全指示; 收到消防令; 業主佔用人改善責任; 遵辦期限; 替代措施; 不遵從罰款; 舊樓消防整改通知; 結構所限裝唔到水缸; 唔跟指示會點
  s6:
    en: fire safety compliance order; magistrate order; $200,000 and daily fine; convicted for ignoring direction; vary or revoke court order
    zh: 符合消防安全令; 裁判官命令; 罰款二十萬及每日罰款; 定罪後法庭限期完成; 申請更改或撤銷
  s7:
    en: prohibition order; District Court bans occupation; fire upgrade not done; building barred from use; 7 days notice
    zh: 禁止令; 區域法院禁止佔用; 未做消防改善; 唔做消防會唔會封樓; 申請前七日通知
  s8:
    en: effect of prohibition order; vacate in 28 days; secure premises; must residents leave; enter to do works with permission
    zh: 禁止令效力; 28日後生效; 遷出及封閉; 住戶幾時要搬; 獲書面准許入內施工
  s9:
    en: occupying despite prohibition order; penalty; still living there after ban; $250,000 and 3 years
    zh: 違反禁止令入住; 罰款監禁; 照住照用; 罰二十五萬監三年
  s10:
    en: posting prohibition order; tearing it down
    zh: 張貼禁止令; 撕毀告示
  s11:
    en: police remove occupants under prohibition order
    zh: 警方按禁止令驅離
  s12:
    en: fire safety certificate of compliance; lift prohibition order; upgrade finished; get the ban lifted
    zh: 符合安全證明書; 解除禁止令; 做完改善工程點解封; 申請證明
  s13:
    en: apply to court to revoke prohibition order
    zh: 向區域法院申請撤銷禁止令
  s13A:
    en: fire safety direction registered on title; Land Registry; affects selling flat; remove entry after compliance
    zh: 消防安全指示釘契; 土地註冊處; 消防令影響賣樓; 完成後兩個月內解釘
  s14:
    en: compliance or prohibition order registered on title; discharge
    zh: 符合消防安全令或禁止令釘契; 解除註冊
  s14A:
    en: direction on owners corporation registered against each flat
    zh: 法團收指示; 每戶業主被釘契
  s14B:
    en: buying flat with outstanding fire direction; new owner notifies in 3 months; purchaser duty; written notice of transfer; level 3 fine
    zh: 買入有消防指示單位; 新業主三個月內通知; 買舊樓要通知消防處; 轉名過戶; 唔通知罰款
  s14C:
    en: check outstanding fire directions online
    zh: 網上查消防指示遵辦情況; 公布資料
  s14E:
    en: advisory committee on alternative fire measures
    zh: 諮詢委員會; 消防替代方案意見
  s15:
    en: fire safety authorized officers; show identity
    zh: 消防獲授權人員; 出示證件
  s16:
    en: fire safety inspection entry; 24 hours notice for flats; warrant; can firemen inspect my home; enter without warrant
    zh: 消防巡查入屋; 住宅24小時通知; 手令; 消防可否上門檢查; 拒絕進入
  s17:
    en: must identify owner or occupier; refusing to answer
    zh: 查問業主佔用人資料; 拒答
  s18:
    en: obstructing fire safety officers; penalty
    zh: 妨礙消防執法人員; 罰則
  s18A:
    en: owner blocks OC fire upgrade; refuses to share cost; neighbour denies access for pipes; will not pay for sprinklers
    zh: 阻礙法團消防工程; 拒絕夾錢; 業主唔俾入屋裝喉; 不分擔消防改善費; 罰款監禁
  s19C:
    en: government contractors for default fire works; auxiliary persons
    zh: 代辦消防工程承辦商; 輔助人士
  s19D:
    en: government carries out fire upgrade; default works; break in; authority does the work when owners fail; entry with warrant
    zh: 政府代辦消防改善工程; 進入或破門; 業主唔做政府做; 消防代履行; 手令或緊急情況
  s19E:
    en: government contractor enters for fire works
    zh: 輔助人士入內做代辦工程
  s19G:
    en: warrant for default fire works; entry refused
    zh: 代辦消防工程手令; 被拒進入
  s19H:
    en: show warrant for fire works
    zh: 代辦工程須出示手令
  s19I:
    en: how long fire works warrant lasts
    zh: 代辦工程手令有效期
  s19J:
    en: secure vacant premises after entry
    zh: 離開空置處所須鎖好
  s19K:
    en: leftover materials from default fire works
    zh: 代辦工程剩餘物料廢物處置
  s19L:
    en: obstructing default fire works; penalty
    zh: 妨礙代辦消防工程; 罰則
  s19M:
    en: apply to close building for fire works; 7 days notice
    zh: 為消防工程申請封閉令; 七日通知
  s19N:
    en: court makes closure order for fire works
    zh: 法院頒消防工程封閉令
  s19O:
    en: police clear closed building
    zh: 警方清場; 消防封閉令
  s19P:
    en: sealing entrances under closure order
    zh: 封閉令下封出入口
  s19Q:
    en: permission to enter closed building
    zh: 准許進入已封閉樓宇
  s19R:
    en: entering closed building or breaking lock; offence
    zh: 擅入封閉樓宇; 破壞封鎖罪行
  s19S:
    en: when fire works closure order ends
    zh: 消防封閉令屆滿; 解封
  s19T:
    en: who pays for default fire works; 20% surcharge; bill after government upgrade; supervision charges
    zh: 代辦消防工程費用; 向業主追討; 兩成附加費; 政府做完收幾多; 監督費; 完工日業主負責
  s19U:
    en: cost certificate for fire works; apportionment among owners
    zh: 消防工程追討證明書; 業主分攤
  s19V:
    en: unpaid fire works cost charged on property
    zh: 欠消防工程費釘契; 法定押記
  s19W:
    en: serving writ for fire works cost
    zh: 追討消防工程費傳訊令狀送達
  s22:
    en: leaking information from fire enforcement
    zh: 披露消防執法所得資料
  s22A:
    en: OC committee member or director liability; fire safety offence; chairman personally prosecuted; partner neglect
    zh: 法團委員或董事刑責; 消防罪行; 法團主席會否被告; 同意縱容或疏忽
  s22B:
    en: time limit to prosecute fire direction offence; 12 months
    zh: 消防檢控期限; 12個月
  s23:
    en: serving fire direction on individual; email or post
    zh: 向個人送達消防指示; 電郵郵寄
  s23A:
    en: serving fire direction on company or OC
    zh: 向公司或法團送達消防指示
  s23B:
    en: date fire direction is deemed served
    zh: 消防文件當作送達日期
  s25:
    en: which edition of fire codes applies
    zh: 適用哪個版本消防守則
  sch1:
    en: fire upgrade for commercial floors of composite building
    zh: 商住樓非住用部分業主消防措施
  sch1_s1:
    en: retrofit sprinklers in shops; hydrant and hose reel; fire alarm; emergency lighting; ventilation cut-off; what equipment must shop owners add; commercial podium
    zh: 商舖加裝花灑; 消防栓喉轆; 火警鐘; 緊急照明; 通風自動停止裝置; 商住樓地舖要裝乜; 自動噴淋
  sch1_s2:
    en: commercial portion escape stairs; fire doors; fireman's lift upgrade; basement smoke vents; widen stairs in old shops; fire separation
    zh: 非住用部分走火樓梯; 防火門; 提升消防𨋢; 地庫排煙口; 舊商場加闊樓梯; 耐火分隔; 外牆開口保護
  sch2:
    en: fire upgrade for residential floors
    zh: 住用部分業主消防措施
  sch2_s1:
    en: old residential block hose reel and hydrant; fire water tank; manual alarm; emergency lighting; what equipment must old flats add; are sprinklers needed
    zh: 舊住宅樓加裝喉轆消防栓; 消防水缸; 手動火警鐘; 緊急照明; 唐樓要裝咩消防設備; 消火栓; 應急照明
  sch2_s2:
    en: replace fire doors in old residential block; protect staircase; exit to street; fire-rated entrance door; stair enclosure upgrade
    zh: 舊住宅換防火門; 防煙門; 樓梯耐火牆; 通往街道出口; 單位大門換防火門; 樓梯間防火改造
  sch3:
    en: fire measures for shop tenants
    zh: 商戶佔用人消防措施
  sch3_s1:
    en: tenant emergency lighting; ventilation automatic cut-off in shop; what must shop tenant install; fan shutdown
    zh: 租戶裝緊急照明; 舖內通風自動停止裝置; 租舖要做咩消防; 應急燈; 風機切斷
  sch3_s2:
    en: meaning of fire compartment
    zh: 防火間定義
