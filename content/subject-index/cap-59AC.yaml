chapter:
  en: Suspended Working Platforms Regulation; SWP; gondola; cradle; swing stage; BMU
  zh: 工廠及工業經營(吊船)規例; 吊船安全; 吊籃; 外牆吊船; 擦窗機
provisions:
  s2:
    en: scope of gondola rules; platform carrying persons; industrial undertaking
    zh: 吊船規例適用範圍; 載人吊船; 工業經營
  s3:
    en: meaning of suspended working platform; meaning of gondola owner; hirer; meaning of climber; meaning of competent examiner; meaning of competent person
    zh: 吊船定義; 擁有人定義; 租用人; 爬升器定義; 合資格檢驗員定義; 合資格的人定義
  s4:
    en: gondola construction; maintenance; strength; properly assembled; defects; cradle in poor condition; sound material; suspended platform upkeep
    zh: 吊船構造; 保養; 強度; 妥善安裝; 欠妥; 高處作業吊籃; 吊船殘舊; 設計及材料要求
  s5:
    en: gondola anchorage; outrigger; roof support; davit fixing; fixing cradle to roof; parapet support; jib tied to ballast
    zh: 吊船錨定; 外伸支架; 天台支承; 吊臂固定; 吊籃懸掛機構; 天台架; 內端錨固; 支承結構強度
  s6:
    en: gondola suspension ropes; rope long enough to reach ground; swaying and tilting; clearance from facade; cradle hitting wall; wire rope or chain only; restraint against swing
    zh: 吊船懸吊; 鋼纜長度到地; 防搖擺傾側; 與外牆距離; 吊船撞牆; 只可用鋼纜或鏈; 吊籃晃動
  s7:
    en: gondola counterweights; sandbags or water not allowed; three times; weight stamped; how heavy must ballast be; can sand be used; locked against removal
    zh: 吊船配重; 衡重物; 不可用沙包水; 三倍; 刻印重量; 吊籃配重要幾重; 泥沙碎石做壓重; 固定防搬走
  s8:
    en: gondola width 440 mm; guardrail height; toe board 200 mm; cradle dimensions; minimum platform size; rail 900 to 1150 mm; close boarded floor
    zh: 吊船闊度440毫米; 護欄高度; 踢腳板; 吊籃尺寸; 吊船最少幾闊; 圍欄900至1150毫米; 底護板200毫米; 地台密鋪
  s9:
    en: getting in and out of gondola; safe access; maintenance access; boarding cradle; climbing through window; landing point
    zh: 上落吊船; 安全進出; 維修通道; 點樣上吊船; 爬窗; 吊籃出入口
  s10:
    en: gondola drum and pulley; two turns of rope; diameter
    zh: 吊船捲筒滑輪; 最少兩圈; 直徑
  s11:
    en: gondola brakes; two independent systems; manual winch; how many brakes; powered cradle; stops when handle released
    zh: 吊船制動器; 兩套獨立煞掣; 手動絞車; 電動吊籃剎車; 要幾多個制動; 放手即停
  s12:
    en: gondola controls; switch labels; prevent accidental operation
    zh: 吊船控制桿; 開關標示; 防誤觸
  s13:
    en: protect climber from weather; dust cover; gondola motor
    zh: 爬升器防雨防塵; 吊船摩打保護; 提升機
  s14:
    en: secondary safety rope; automatic safety device; blocstop; suspension rope failure; backup wire; fall arrest lock; twin rope exception
    zh: 吊船安全纜; 自動安全裝置; 安全鎖; 主纜斷裂; 副纜; 吊籃防墜器; 每個懸吊點; 雙纜例外
  s15:
    en: harness on gondola; independent lifeline; one per person; warning notice; fall arrest on cradle; owner provides safety belt; where to clip lanyard
    zh: 吊船安全帶; 獨立救生繩; 每人一條; 中英文告示; 吊船安全帶扣喺邊; 吊籃安全繩; 擁有人提供; 繫穩物
  s16:
    en: installing or dismantling gondola; competent person supervision; modification; who can rig gondola; relocating cradle; assembly supervisor
    zh: 安裝拆卸吊船; 合資格的人監督; 改裝; 邊個可以裝吊船; 吊籃安拆; 更改結構
  s17:
    en: gondola operator certificate; age 18; training; who can work on cradle; gondola licence; minimum age; manufacturer course; trainee supervised
    zh: 吊船牌; 吊船工人訓練證書; 年滿18歲; 邊個可以上吊船; 坐吊船要唔要牌; 吊籃操作證; 幾多歲; 學員受監督
  s18:
    en: gondola in strong wind; typhoon; thunderstorm; load test after bad weather; stop cradle in bad weather; resume after storm; re-examine
    zh: 惡劣天氣停用吊船; 打風; 大風雷暴; 風後負荷測試; 落雨大風可唔可以開吊船; 颱風後重驗; 吊籃停用
  s19:
    en: weekly gondola inspection; every 7 days; Form 1; daily rope check; notice; how often to check cradle; pre-start check; who signs
    zh: 吊船每週檢查; 每7天; 表格一; 每日開工前檢查繩索; 吊船幾耐檢查; 合資格的人簽署; 吊籃日常檢查; 每朝睇威也
  s20:
    en: gondola examination every 6 months; load test every 12 months; Form 2; Form 3; retest after relocation or repair; gondola certificate validity; engineer half-yearly check; annual overload test
    zh: 驗吊船幾耐一次; 每6個月徹底檢驗; 每12個月負荷測試; 表格二; 表格三; 搬位後再驗; 吊船紙有效期; 半年驗; 吊籃年檢試重; 大修重裝故障後
  s21:
    en: examiner's gondola certificate 28 days; unsafe report 14 days; copy to Commissioner; cradle failed examination; engineer's deadline; repairs needed
    zh: 吊船檢驗員職責; 28天內交證書; 不安全14天內報告; 通知勞工處; 吊船驗唔合格; 幾耐出證書; 須修理即時通知
  s22:
    en: gondola capacity; maximum number of persons; SWL marking; overloading; how many workers in cradle; weight limit sign; identification number
    zh: 吊船載重; 最多載幾多人; 標明安全操作負荷; 超載; 吊船坐得幾多人; 吊籃限載; 識別編號
  s23:
    en: gondola wire rope discard; broken wires 5%; kink; corrosion; when to replace cable; rusty or frayed rope; 10 diameters
    zh: 吊船鋼纜更換準則; 斷絲百分之5; 扭結; 威也生鏽; 威也幾時要換; 鋼絲繩報廢; 磨損變形
  s24:
    en: gondola maintenance log; keep 6 years; service records; how long to retain repair history; after decommissioning; officer inspection
    zh: 吊船維修紀錄; 保存6年; 保養記錄簿; 吊船保養紀錄留幾耐; 停用後; 吊籃維保檔案
  s25:
    en: display gondola certificate; keep reports 3 years; taken out of use 2 years; post certificate on cradle; retention period; latest report
    zh: 展示吊船證書; 報告保存3年; 停用後2年; 吊船紙貼喺邊; 證書留幾耐; 檢驗報告存檔
  s26:
    en: send gondola records to Labour Department; written request; copies
    zh: 向勞工處提交吊船紀錄; 書面要求; 副本
  s27:
    en: approved gondola forms; SWP forms; gazetted format
    zh: 吊船認可表格; 法定表格; 憲報
  s28:
    en: tampering with gondola safety device; worker must clip on; disabling safety lock; bypassing fall arrester; riding unhooked; lifeline
    zh: 干擾吊船安全裝置; 工人須扣安全帶; 綁死安全鎖; 吊籃唔扣救生繩; 令防墜器失效; 擅自拆除
  s29:
    en: gondola owner penalty; fine for uninspected cradle; $400,000 and 12 months; how much is fine; uncertified operator; overloaded cradle
    zh: 吊船擁有人罰則; 冇驗吊船罰款; 40萬及監禁; 吊船違例罰幾多; 無牌工人; 吊籃超載處罰
  s30:
    en: worker fine on gondola; no harness; tampering penalty; $150,000; can worker be prosecuted; unclipped in cradle; 6 months jail
    zh: 吊船工人罰款; 唔戴安全帶; 干擾裝置罰則; 15萬; 吊籃工人被告; 冇扣救生繩罰幾多; 監禁6個月
  s31:
    en: false gondola certificate; examiner penalty; late report; engineer signs untrue report; $200,000 and jail; certificate withheld
    zh: 虛假吊船證書; 檢驗員罰則; 遲交報告; 吊船紙造假; 罰20萬及監禁; 不交證書
