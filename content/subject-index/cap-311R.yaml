chapter:
  en: Air Pollution Control (Construction Dust) Regulation; site dust control; dust suppression
  zh: 空氣污染管制(建造工程塵埃)規例; 地盤塵埃; 防塵; 揚塵
provisions:
  s2:
    en: meaning of notifiable work; meaning of regulatory work; meaning of excluded work; meaning of dusty materials
    zh: 應呈報工程定義; 規管工程定義; 豁除工程定義; 易生塵埃物料定義
  s3:
    en: notify EPD before starting work; Form NA; change of particulars; fine for no dust notification; who submits dust form; notifiable work notice; demolition foundation or site formation
    zh: 開工前通知環保署; 塵埃呈報表格; 資料變更; 冇呈報罰款; 邊個通知環保署; 揚塵申報; 拆樓地基工程開工呈報
  s4:
    en: dust penalty for notifiable works; contractor responsible; daily fine; prosecuted for dusty site; repeat offence jail 3 months; maximum fine
    zh: 應呈報工程塵埃罰則; 地盤大塵罰幾多; 承建商責任; 工地揚塵處罰; 再犯監三個月; 每日罰一萬
  s5:
    en: dust penalty for regulatory works; renovation or road opening; fine for dust from small works; facade repair; daily $5,000
    zh: 規管工程塵埃罰則; 外牆翻新掘路; 維修工程大塵被告; 再犯及每日罰款
  s6:
    en: dusty materials stored off site; excluded works; sand left outside premises; indoor renovation rubble on street
    zh: 工地外存放沙泥; 豁除工程物料; 裝修沙泥擺出街; 場外堆料防塵罰款
  s7:
    en: defence to dust charge; water supply cut; weather; site constraints; reasonable excuse; strong wind; beyond our control
    zh: 塵埃檢控免責辯護; 停水; 天氣; 場地限制; 大風吹起塵點抗辯; 已盡力; 無法控制情況
  sch0:
    en: dust control measures list
    zh: 塵埃控制規定清單; 防塵措施
  sch0_PI_s1:
    en: dust control for site formation
    zh: 地盤平整防塵
  sch0_PI_s2:
    en: reclamation stockpile sealing; over 1.2 m high; fill heap within 50 m of road; latex or bitumen coating
    zh: 填海料堆封面; 填海防塵; 高過1.2米; 距地界50米內; 噴乳膠瀝青
  sch0_PI_s3:
    en: demolition dust; water spraying; screen 1 m above structure; hose down while knocking down; sheeting on street side
    zh: 拆樓灑水; 拆卸防塵網高出一米; 拆除濕法作業; 臨街外牆圍封; 清洗路面餘泥
  sch0_PI_s4:
    en: dust near tunnel portal; 100 m
    zh: 隧道出口100米內防塵
  sch0_PI_s5:
    en: dust control for foundation works
    zh: 地基工程防塵
  sch0_PI_s6:
    en: scaffold dust netting on new building; enclose skip hoist; must scaffolding be wrapped; mesh to top level
    zh: 上蓋工程棚網; 棚架防塵網; 圍封吊斗; 外架密目網; 起樓要唔要包網; 由地面至棚頂
  sch0_PI_s7:
    en: dust control for road construction
    zh: 築路工程防塵
  sch0_PII_s8:
    en: facade renovation dust screen; roof renovation; scaffold netting; wrap bamboo scaffold for repairs; enclosed hoist
    zh: 外牆翻新防塵網; 大維修棚網; 天台翻新; 外牆維修要包棚; 吊斗圍封; 揚塵
  sch0_PII_s9:
    en: road opening spoil; cover or wet; remove within 24 hours; trench soil beside road; heap outside cones
    zh: 掘路泥堆; 覆蓋或灑水; 24小時內清走; 開坑啲泥可以擺幾耐; 不得堆出圍欄; 道路開挖揚塵
  sch0_PII_s10:
    en: dust control for slope works
    zh: 斜坡鞏固工程防塵
  sch0_PII_s11:
    en: dust control for other regulated jobs
    zh: 其他規管工程防塵
  sch0_PIII_s12:
    en: no compressed air for dust cleaning; stop work when dust equipment fails; blowing dust off clothes; air jet allowed for formwork
    zh: 禁用風槍吹塵; 除塵設備故障須停工; 風喉吹身; 落石屎前吹板例外; 壓縮空氣清掃
  sch0_PIII_s13:
    en: wheel washing bay at exit; hoarding height 2.4 m; paved exit; how tall must site fence be; high pressure jet at gate; vehicle cleaning
    zh: 地盤出口洗車池; 洗轆設施; 圍板高度2.4米; 出口鋪硬地; 圍擋要幾高; 車輛沖洗台; 高壓水槍
  sch0_PIII_s14:
    en: haul road paving or watering; mud on road within 30 m of gate; dusty site track; steel plates or hardcore; dirty public road
    zh: 運輸通路鋪面灑水; 地盤門口30米路面泥塵; 施工便道硬化; 地盤車路要淋水; 整污糟門口條街
  sch0_PIII_s15:
    en: cover more than 20 bags of cement; silo overfill alarm; PFA storage; how to store cement on site; three-sided shed; fabric filter
    zh: 超過20包水泥要冚好; 英泥存放; 筒倉滿溢警報; 煤灰; 袋裝水泥點擺; 三面圍封有頂; 散裝水泥罐除塵
  sch0_PIII_s16:
    en: exposed soil treatment; hydroseeding within 6 months; bare ground left idle; turf or shotcrete
    zh: 外露泥土處理; 六個月內噴草; 裸土覆蓋; 泥地丟空幾耐要處理; 壓實鋪草噴漿
  sch0_PIII_s17:
    en: dispose of filter dust; enclosed containers
    zh: 過濾器收集塵埃; 密封容器棄置
  sch0_PIV_s18:
    en: cover sand or soil stockpile; tarpaulin; keep wet; how to store aggregate; heap blowing dust; three-sided shelter
    zh: 沙堆泥堆覆蓋; 冚帆布; 灑水保濕; 砂石堆場苫蓋; 堆料揚塵; 三面有遮擋
  sch0_PIV_s19:
    en: spray before loading or unloading; wet soil before tipping; filling lorries
    zh: 上落泥沙前灑水; 裝卸防塵; 裝車卸料揚塵; 倒泥前淋濕; 水泥除外
  sch0_PIV_s20:
    en: enclose belt conveyor; drop height 1 m
    zh: 輸送帶圍封; 落料高度
  sch0_PIV_s21:
    en: wash truck wheels before leaving site; cover dump truck load; muddy tyres; uncovered lorry; spillage
    zh: 車輛離開地盤洗轆; 泥頭車冚斗; 渣土車沖洗覆蓋; 出車前洗車身; 運泥車冇冚好; 帶泥上路
  sch0_PIV_s22:
    en: water spray when drilling cutting grinding; breaker dust; dust extractor; dry cutting tiles or concrete; jackhammer hacking; vacuum attachment
    zh: 鑽孔切割打磨灑水; 打石屎防塵; 吸塵裝置; 𠝹磚要唔要淋水; 打炮大塵; 乾切; 濕式作業
  sch0_PIV_s23:
    en: cover debris; enclosed refuse chute; wet before dumping; rubble storage; throwing waste down chute
    zh: 泥頭碎料覆蓋; 密封垃圾槽; 傾倒前灑水; 建築垃圾堆放; 廢料收集區三面圍封
  sch0_PIV_s24:
    en: watering during excavation; earthmoving dust; digging dust; keep ground damp
    zh: 挖泥灑水; 土方工程防塵; 開挖揚塵; 掘地前後淋水
  sch0_PIV_s25:
    en: mixing bagged cement; three sided shelter; site batching; mortar mixing area; opening cement bags
    zh: 拆包撈英泥; 三面圍封有蓋; 地盤拌混凝土; 現場攪拌砂漿; 開英泥喺邊度做
  sch0_PIV_s26:
    en: site clearance dust; tree uprooting; cover within a day
    zh: 清理工地灑水; 移除樹木; 一日內覆蓋
  sch0_PIV_s27:
    en: wet area before blasting; no blasting in typhoon signal 3; explosives dust within 30 m; strong wind signal
    zh: 爆破前灑水; 三號風球不得爆石; 放炮前30米淋濕; 強風信號; 礦務處處長批准
